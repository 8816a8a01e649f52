import { wrapInlineRuns } from '@/books/writer/contentModel';
import { createElement, visitElements, type MarkupElement, type MarkupNode } from '@/books/xml/markupTree';

export function createNoteReference(noteId: string, label: MarkupNode[]): MarkupElement {
  const attributes = { 'epub:type': 'noteref', id: `reference:${noteId}`, href: `#${noteId}` };
  return createElement('sup', {}, [createElement('a', attributes, label)]);
}

/** Returns a footnote that starts with `label`, which links back to the first reference. */
export function createNote(noteId: string, label: string, content: readonly MarkupNode[]): MarkupElement {
  const blocks = wrapInlineRuns(content, (run) => createElement('p', {}, run));
  if (blocks[0]?.name !== 'p') blocks.unshift(createElement('p'));
  const attributes = { 'epub:type': 'backlink', class: 'note-label', href: `#reference:${noteId}` };
  blocks[0]?.children.unshift(createElement('a', attributes, [label]), ' ');
  return createElement('aside', { 'epub:type': 'footnote', id: noteId }, blocks);
}

/** Holds the footnotes of a word processor document until its chapters are known. */
export class NoteCollector {
  private readonly notesByHref = new Map<string, MarkupElement>();

  /** Returns the reference to insert in the text. Without a `customLabel`, notes are numbered from 1. */
  addNote(content: readonly MarkupNode[], customLabel = ''): MarkupElement {
    const noteNumber = this.notesByHref.size + 1;
    const noteId = `note:${noteNumber}`;
    const label = customLabel || String(noteNumber);
    this.notesByHref.set(`#${noteId}`, createNote(noteId, label, content));
    return createNoteReference(noteId, [label]);
  }

  /** Appends the notes that `body` refers to. */
  appendNotes(body: MarkupElement): void {
    const notes: MarkupElement[] = [];
    const collectNotes = ({ attributes }: MarkupElement) => {
      const note = this.notesByHref.get(attributes.href ?? '');
      if (!note || attributes['epub:type'] !== 'noteref') return;
      notes.push(note);
      visitElements(note.children, collectNotes);
    };
    visitElements([body], collectNotes);
    if (notes.length > 0) body.children.push(createElement('div', { class: 'notes' }, notes));
  }
}
