<section>
  <h1>Welcome</h1>
  <p>
    Leafkeep is a home for the books you already own. There is no account to make and nothing to connect to.
    Your books, and your place in each of them, stay on this device.
  </p>
  <p>
    This guide is a book like any other, so you can practise on it. Tap the right side of the page, or swipe
    to the left, to go on.
  </p>
</section>
<section>
  <h1>Turning pages</h1>
  <p>
    Think of the page as three strips. The right strip goes forward and the left strip goes back. The middle
    one shows and hides the toolbars.
  </p>
  <p>A swipe turns the page too, and so do the arrow keys of a keyboard.</p>
  <p>To go further, open the toolbars and choose <b>Contents</b>. The chapter you are in is marked.</p>
  <p>You never need to save your place. Leave whenever you like, and the book will open at the same words.</p>
</section>
<section>
  <h1>Getting comfortable</h1>
  <p>Open the toolbars and choose <b>Appearance</b>. There are four themes:</p>
  <ul>
    <li><b>Light</b> keeps the book’s own colours.</li>
    <li><b>Sepia</b> is softer in daylight.</li>
    <li><b>Dark</b> suits the evening.</li>
    <li><b>AMOLED</b> is pure black, for reading with the lights out.</li>
  </ul>
  <p>The slider sets the size of the text. For a PDF, whose pages have a fixed shape, it sets the zoom.</p>
</section>
<section>
  <h1>Adding your books</h1>
  <p>
    In the Library, tap <b>Import</b> and choose one file or a few hundred. Each book appears on the shelf as
    soon as it is ready, and you can start reading while the others arrive.
  </p>
  <p>
    If you already have a file, Leafkeep asks whether to skip it or keep both. A book that is locked by a shop
    or by a password cannot be opened.
  </p>
</section>
