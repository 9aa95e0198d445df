export const button = ({page}, name) =>
  page.getByRole('button', {name, exact: true});

export const heading = ({page}, name) =>
  page.getByRole('heading', {name, exact: true});

/** Text on the screen in front. The screens under it stay mounted. */
export const shown = ({page}, text) =>
  page.getByText(text, {exact: true}).filter({visible: true});
