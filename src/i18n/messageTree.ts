import type {Locale} from './locales';

/** One text in every language. Leaving a language out is a type error. */
export type Message = Record<Locale, string>;

export interface MessageTree {
  [key: string]: Message | MessageTree;
}

export type Translations<Tree> = {
  [Key in keyof Tree]: Tree[Key] extends Message
    ? string
    : Translations<Tree[Key]>;
};

const isMessage = (node: Message | MessageTree): node is Message =>
  typeof node.en === 'string';

/** Lists each message with its dotted key. */
export const flattenMessages = (
  tree: MessageTree,
  prefix = '',
): [string, Message][] =>
  Object.entries(tree).flatMap(([key, node]): [string, Message][] =>
    isMessage(node)
      ? [[prefix + key, node]]
      : flattenMessages(node, `${prefix}${key}.`),
  );
