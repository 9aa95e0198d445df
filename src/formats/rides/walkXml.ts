import {parseJSON} from 'date-fns/parseJSON';
import {parse} from 'txml/txml';
import type {TNode} from 'txml/txml';
import type {Progress} from '../Progress';
import {cutOff, damaged} from '../refusals';

/** An element's attributes and the texts anywhere under it, by lower-case name without prefix. */
export type Fields = Record<string, string | undefined>;

type Visitors = Record<string, (fields: Fields) => void>;

type Walk = {
  root: string;
  /** Elements of which only the opening tag is read. The walk goes on inside them. */
  opening: Visitors;
  /** Elements that are read whole. */
  whole: Visitors;
  /** Field names for tags, as written, that their local name would not tell apart. */
  aliases?: [tag: string, field: string][];
};

const ELEMENTS_PER_STEP = 500;
const LONGEST_EPILOGUE = 4096;
const PREFIX = '(?:[\\w.-]+:)?';
const SKIPPED = '<!--|<!\\[CDATA\\[|<!DOCTYPE[^<>[]*\\[';
const SKIPPED_UP_TO: Record<string, string> = {'-': '-->', '[': ']]>', D: ']'};
const AS_XML = {noChildNodes: []};
/** txml reads these two as HTML, and never returns from one that is left open. */
const HTML_ONLY = ['<script', '<style'];

export const numberIn = (text: string | undefined): number | null => {
  const value = text ? Number(text.replace(',', '.')) : NaN;
  return Number.isFinite(value) ? value : null;
};

/** NaN for no time. One without a zone is UTC, as both formats define it. */
export const timeIn = (text: string = ''): number =>
  text.endsWith('Z')
    ? Date.parse(text)
    : parseJSON(text.replace(/(\.\d{3})\d+/, '$1')).getTime();

/** How far ahead of UTC a time is written, if it tells. */
export const offsetIn = (text: string | undefined): number | null =>
  (timeIn(text?.replace(/[+-]\d\d:?(\d\d)?$/, '')) - timeIn(text)) / 60_000 ||
  null;

const fieldReader = (names: Map<string, string>): ((xml: string) => Fields) => {
  const nameOf = (tag: string): string => {
    let name = names.get(tag);
    if (name === undefined) {
      name = tag.slice(tag.indexOf(':') + 1).toLowerCase();
      names.set(tag, name);
    }
    return name;
  };
  const gather = ({tagName, children}: TNode, fields: Fields): Fields => {
    for (let index = 0; index < children.length; index += 1) {
      const child = children[index];
      if (typeof child === 'string') {
        fields[nameOf(tagName)] ??= child;
      } else {
        gather(child, fields);
      }
    }
    return fields;
  };
  return xml => {
    const node = parse(xml, AS_XML)[0] as TNode;
    return gather(node, node.attributes as Fields);
  };
};

/**
 * Visits the named elements in order, whatever their prefix. Each is parsed by
 * itself, so no tree of the whole file is built. Entities are never expanded.
 */
export const walkXml = async (
  text: string,
  {root, opening, whole, aliases}: Walk,
  progress: Progress,
): Promise<void> => {
  const closed = new RegExp(`</${PREFIX}${root}\\s*>|<${root}[^<>]*/>`);
  const nearEnd = Math.max(0, text.lastIndexOf('>') - LONGEST_EPILOGUE);
  if (!closed.test(text.slice(nearEnd))) {
    throw cutOff();
  }
  const hazards = HTML_ONLY.filter(tag => text.includes(tag));
  const unreadableAt = (index: number, cause?: unknown): Error =>
    damaged(
      `line ${text.slice(0, index).split('\n').length} cannot be read`,
      cause,
    );
  const fieldsOf = fieldReader(new Map(aliases));
  const visitors = {...opening, ...whole};
  const names = Object.keys(visitors).join('|');
  const next = new RegExp(`<(${PREFIX}(${names}))[\\s/>]|${SKIPPED}`, 'g');

  let count = 0;
  for (let found = next.exec(text); found; found = next.exec(text)) {
    const {0: mark, 1: tag, 2: name, index} = found;
    let last = text.indexOf(tag ? '>' : SKIPPED_UP_TO[mark[2]], index);
    if (name in whole && text[last - 1] !== '/') {
      const closing = text.indexOf(`</${tag}`, index);
      last = closing < 0 ? closing : text.indexOf('>', closing);
    }
    if (last < 0) {
      throw unreadableAt(index);
    }
    next.lastIndex = last + 1;
    if (!tag) {
      continue;
    }
    const xml = text.slice(index, last + 1);
    if (xml.includes(mark, 1) || hazards.some(hazard => xml.includes(hazard))) {
      throw unreadableAt(index);
    }
    try {
      visitors[name](fieldsOf(xml));
    } catch (error) {
      throw unreadableAt(index, error);
    }
    count += 1;
    if (count % ELEMENTS_PER_STEP === 0) {
      await progress(last / text.length);
    }
  }
};
