<section>
  <h1>Welcome</h1>
  <p>Leafkeep is a home for the books you already own. There is no account to make. Your books, your notes and your place in each book stay on this device.</p>
  <p>This guide is a book like any other, so you can practise on it. Tap the right side of the page, or swipe to the left, to go on.</p>
</section>
<section>
  <h1>Adding your books</h1>
  <p>In the library, tap <b>Import</b> (+) and choose one file or a few hundred. Leafkeep reads EPUB and PDF, and converts MOBI, AZW3, FB2, DOCX, ODT, RTF, TXT and CBZ. A book that is locked by a shop or by a password cannot be opened.</p>
  <p>Press and hold a cover to change its title, put it in a collection, or pass it to a phone nearby. <b>Discover</b> has about two thousand free classics.</p>
</section>
<section>
  <h1>Turning pages</h1>
  <p>Think of the page as three strips. The right one goes forward and the left one goes back. The middle one shows the toolbars, with <b>Contents</b>, search and a slider for longer jumps.</p>
  <p><b>Appearance</b> changes the theme, the font and the size of the text, and lets you scroll instead of turning. You never need to save your place.</p>
</section>
<section>
  <h1>Marking and looking up</h1>
  <p>Press and hold a word, then drag the handles. Choose a colour to highlight the passage, add a note, look the word up, or make a quote card.</p>
  <p>The assistant finds the passages that answer your question, with no connection. With your own key it can ask an outside AI instead, and it shows what will be sent first.</p>
</section>
<section>
  <h1>Listening and translating</h1>
  <p>The headphones in the toolbar read the book aloud, even with the screen locked. Your device’s voices work at once, and natural voices are a download away in <b>Settings</b>.</p>
  <p><b>Translate</b>, in the book’s menu, downloads a model once and then works offline. Read the original, the translation, or both together.</p>
</section>
<section>
  <h1>Keeping it all</h1>
  <p><b>Stats</b> shows your minutes, your goal and your streak. One minute of reading is enough to count a day.</p>
  <p>Because there is no account, a backup is the only way to move your library or get it back. Make one in <b>Settings</b>, under <b>Backup</b>.</p>
</section>
