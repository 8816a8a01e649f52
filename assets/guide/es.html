<section>
  <h1>Bienvenida</h1>
  <p>Leafkeep es un hogar para los libros que ya tienes. No hay que crear ninguna cuenta: tus libros, tus notas y tu punto de lectura se quedan en este dispositivo.</p>
  <p>Esta guía es un libro como cualquier otro, así que puedes practicar con ella. Toca el lado derecho de la página o desliza hacia la izquierda para seguir.</p>
</section>
<section>
  <h1>Añadir tus libros</h1>
  <p>En la biblioteca, toca <b>Importar</b> (+) y elige un archivo o varios cientos. Leafkeep lee EPUB y PDF, y convierte MOBI, AZW3, FB2, DOCX, ODT, RTF, TXT y CBZ. No se puede abrir un libro bloqueado por una tienda o con contraseña.</p>
  <p>Mantén pulsada una portada para cambiar el título, guardarla en una colección o enviarla a un teléfono cercano. <b>Descubrir</b> ofrece unos dos mil clásicos gratuitos.</p>
</section>
<section>
  <h1>Pasar las páginas</h1>
  <p>Imagina la página en tres franjas. La derecha avanza y la izquierda retrocede. La del centro muestra las barras, con <b>Índice</b>, la búsqueda y un deslizador para saltos más largos.</p>
  <p><b>Apariencia</b> cambia el tema, la fuente y el tamaño del texto, y permite desplazarse en vez de pasar página. Tu punto de lectura se guarda solo.</p>
</section>
<section>
  <h1>Marcar y consultar</h1>
  <p>Mantén pulsada una palabra y arrastra los controles. Elige un color para resaltar el pasaje, añade una nota, consulta la palabra o crea una tarjeta con la cita.</p>
  <p>El asistente encuentra, sin conexión, los pasajes que responden a tu pregunta. Con tu propia clave puede consultar una IA externa, y antes te muestra lo que se enviará.</p>
</section>
<section>
  <h1>Escuchar y traducir</h1>
  <p>Los auriculares de la barra leen el libro en voz alta, incluso con la pantalla bloqueada. Las voces de tu dispositivo funcionan al instante, y en <b>Ajustes</b> puedes descargar voces naturales.</p>
  <p><b>Traducir</b>, en el menú del libro, descarga un modelo una sola vez y luego funciona sin conexión. Lee el original, la traducción o ambos.</p>
</section>
<section>
  <h1>Conservarlo todo</h1>
  <p><b>Estadísticas</b> muestra tus minutos, tu objetivo y tu racha. Basta un minuto de lectura para que el día cuente.</p>
  <p>Como no hay cuenta, solo una copia de seguridad permite trasladar o recuperar tu biblioteca. Haz una en <b>Ajustes</b>, en <b>Copia de seguridad</b>.</p>
</section>
