<section>
  <h1>Boas-vindas</h1>
  <p>O Leafkeep é a casa dos livros que você já tem. Não é preciso criar conta: seus livros, suas notas e o ponto em que você parou ficam neste dispositivo.</p>
  <p>Este guia é um livro como qualquer outro, então use-o para praticar. Toque no lado direito da página ou deslize para a esquerda para continuar.</p>
</section>
<section>
  <h1>Adicionar seus livros</h1>
  <p>Na biblioteca, toque em <b>Importar</b> (+) e escolha um arquivo ou centenas. O Leafkeep lê EPUB e PDF, e converte MOBI, AZW3, FB2, DOCX, ODT, RTF, TXT e CBZ. Um livro bloqueado por uma loja ou por senha não pode ser aberto.</p>
  <p>Mantenha uma capa pressionada para mudar o título, colocá-la em uma coleção ou enviá-la a um celular próximo. <b>Descobrir</b> tem cerca de dois mil clássicos gratuitos.</p>
</section>
<section>
  <h1>Virar as páginas</h1>
  <p>Pense na página como três faixas. A da direita avança e a da esquerda volta. A do meio mostra as barras, com <b>Sumário</b>, a busca e um controle para saltos maiores.</p>
  <p><b>Aparência</b> muda o tema, a fonte e o tamanho do texto, e permite rolar em vez de virar. O ponto de leitura é salvo sozinho.</p>
</section>
<section>
  <h1>Marcar e consultar</h1>
  <p>Mantenha uma palavra pressionada e arraste as alças. Escolha uma cor para destacar o trecho, adicione uma nota, consulte a palavra ou crie um cartão de citação.</p>
  <p>O assistente encontra, sem conexão, os trechos que respondem à sua pergunta. Com a sua própria chave, ele pode consultar uma IA externa, e antes mostra o que será enviado.</p>
</section>
<section>
  <h1>Ouvir e traduzir</h1>
  <p>Os fones na barra leem o livro em voz alta, mesmo com a tela bloqueada. As vozes do dispositivo funcionam na hora, e há vozes naturais para baixar em <b>Ajustes</b>.</p>
  <p><b>Traduzir</b>, no menu do livro, baixa um modelo uma única vez e depois funciona sem conexão. Leia o original, a tradução ou os dois.</p>
</section>
<section>
  <h1>Guardar tudo</h1>
  <p><b>Estatísticas</b> mostra seus minutos, sua meta e sua sequência. Um minuto de leitura basta para o dia contar.</p>
  <p>Como não há conta, só uma cópia de segurança permite transferir ou recuperar sua biblioteca. Faça uma em <b>Ajustes</b>, em <b>Cópia de segurança</b>.</p>
</section>
