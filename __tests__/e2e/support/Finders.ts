/** Finds things on the screen in front, by role and label. The screens under it stay mounted. */
export class Finders {
  constructor(page) {
    this.page = page;
  }

  button(name) {
    return this.page.getByRole('button', {name, exact: true});
  }

  heading(name) {
    return this.page.getByRole('heading', {name, exact: true});
  }

  field(name) {
    return this.page.getByRole('textbox', {name});
  }

  /** By any part of its label. */
  group(name) {
    return this.page.getByRole('group', {name});
  }

  /** By its whole label, such as "Distance: 3.0 km". */
  figure(name) {
    return this.page.getByRole('group', {name, exact: true});
  }

  shown(text) {
    return this.page.getByText(text, {exact: true}).filter({visible: true});
  }
}
