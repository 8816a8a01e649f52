// These entry points omit the lexer, which is slow to initialize. @types/css-tree declares only the main one.
declare module 'css-tree/parser' {
  export { parse as default } from 'css-tree';
}

declare module 'css-tree/generator' {
  export { generate as default } from 'css-tree';
}

declare module 'css-tree/walker' {
  import type { find, walk } from 'css-tree';

  const walker: typeof walk & { find: typeof find };
  export default walker;
}
