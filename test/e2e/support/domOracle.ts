// Runs in the browser. CFIs are resolved here from the specification, independently of the app's code.
import { createDomRange, extractDomText } from '@/webview/reader/text/domText';

function parseXhtml(markup) {
  return new DOMParser().parseFromString(markup, 'application/xhtml+xml');
}

function listCharacterPaths(element, parentPath) {
  const entries = [];
  let elementCount = 0;
  let offset = 0;
  for (const child of element.childNodes) {
    if (child instanceof Element) {
      entries.push(...listCharacterPaths(child, `${parentPath}/${++elementCount * 2}`));
      offset = 0;
    } else if (child instanceof Text) {
      for (const character of child.data) {
        if (/\p{Script=Han}/u.test(character))
          entries.push([character, `${parentPath}/${elementCount * 2 + 1}:${offset}`]);
        offset += character.length;
      }
    }
  }
  return entries;
}

Object.assign(window, {
  listCharacterCfis: (markup) =>
    listCharacterPaths(parseXhtml(markup).documentElement, '/6/2!').map(([character, path]) => [
      character,
      `epubcfi(${path})`,
    ]),
  readRenderedText: (markup) => extractDomText(parseXhtml(markup).body).text,
  readRenderedCharacters(markup, offsets) {
    const { runs } = extractDomText(parseXhtml(markup).body);
    return offsets.map((offset) => createDomRange(runs, offset, offset + 1).toString());
  },
});
