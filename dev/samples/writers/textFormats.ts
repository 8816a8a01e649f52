import type { SampleBook } from '../sampleBooks';
import { drawIllustration } from './illustration';
import { formatElements, XML_DECLARATION } from './markup';

export function writeTxt({ chapters }: SampleBook): string {
  return chapters.flatMap(({ title, paragraphs }) => [title, ...paragraphs]).join('\n\n');
}

function escapeRtf(text: string): string {
  return text.replace(/[^ -~]|[\\{}]/g, (character) => `\\u${character.charCodeAt(0)}?`);
}

export function writeRtf({ title, author, chapters }: SampleBook): string {
  const paragraphs = chapters.flatMap((chapter) => [
    `{\\pard\\outlinelevel0\\b\\fs36 ${escapeRtf(chapter.title)}\\par}`,
    ...chapter.paragraphs.map((text) => `{\\pard ${escapeRtf(text)}\\par}`),
  ]);
  return `{\\rtf1\\ansi{\\info{\\title ${escapeRtf(title)}}{\\author ${escapeRtf(author)}}}\n${paragraphs.join('\n')}}`;
}

export function writeFb2(book: SampleBook): string {
  const [firstName = '', lastName = ''] = book.author.split(' ');
  const sections = book.chapters.map(
    ({ title, paragraphs }) =>
      `<section><title>${formatElements('p', title)}</title>${formatElements('p', ...paragraphs)}</section>`,
  );
  return `${XML_DECLARATION}
<FictionBook xmlns="http://www.gribuser.ru/xml/fictionbook/2.0" xmlns:l="http://www.w3.org/1999/xlink">
<description><title-info>
<author>${formatElements('first-name', firstName)}${formatElements('last-name', lastName)}</author>
${formatElements('book-title', book.title)}<coverpage><image l:href="#cover.jpg"/></coverpage>${formatElements('lang', book.language)}
</title-info></description>
<body>${sections.join('\n')}</body>
<binary id="cover.jpg" content-type="image/jpeg">${drawIllustration(book).toString('base64')}</binary>
</FictionBook>`;
}
