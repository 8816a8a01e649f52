<section>
  <h1>Bienvenue</h1>
  <p>Leafkeep accueille les livres que vous possédez déjà. Aucun compte à créer : vos livres, vos notes et votre position dans chaque livre restent sur cet appareil.</p>
  <p>Ce guide est un livre comme les autres, idéal pour s’exercer. Touchez le côté droit de la page ou balayez vers la gauche pour continuer.</p>
</section>
<section>
  <h1>Ajouter vos livres</h1>
  <p>Dans la bibliothèque, touchez <b>Importer</b> (+) et choisissez un fichier, ou des centaines. Leafkeep lit les EPUB et les PDF, et convertit les MOBI, AZW3, FB2, DOCX, ODT, RTF, TXT et CBZ. Un livre verrouillé par une boutique ou un mot de passe ne peut pas être ouvert.</p>
  <p>Appuyez longuement sur une couverture pour changer son titre, la ranger dans une collection ou l’envoyer à un téléphone proche. <b>Découvrir</b> propose environ deux mille classiques gratuits.</p>
</section>
<section>
  <h1>Tourner les pages</h1>
  <p>Imaginez la page en trois bandes. Celle de droite avance, celle de gauche recule. Celle du milieu affiche les barres d’outils, avec <b>Sommaire</b>, la recherche et un curseur pour aller plus loin.</p>
  <p><b>Apparence</b> règle le thème, la police et la taille du texte, et permet de faire défiler au lieu de tourner. Votre position est toujours enregistrée.</p>
</section>
<section>
  <h1>Annoter et chercher</h1>
  <p>Appuyez longuement sur un mot, puis déplacez les poignées. Choisissez une couleur pour surligner le passage, ajoutez une note, cherchez le mot ou créez une carte de citation.</p>
  <p>L’assistant trouve, sans connexion, les passages qui répondent à votre question. Avec votre propre clé, il peut interroger une IA externe, après vous avoir montré ce qui sera envoyé.</p>
</section>
<section>
  <h1>Écouter et traduire</h1>
  <p>Le casque de la barre d’outils lit le livre à voix haute, même écran verrouillé. Les voix de votre appareil fonctionnent tout de suite, et des voix naturelles se téléchargent dans <b>Réglages</b>.</p>
  <p><b>Traduire</b>, dans le menu du livre, télécharge un modèle une seule fois, puis fonctionne hors ligne. Lisez l’original, la traduction ou les deux.</p>
</section>
<section>
  <h1>Tout conserver</h1>
  <p><b>Stats</b> montre vos minutes, votre objectif et votre série. Une minute de lecture suffit pour que la journée compte.</p>
  <p>Sans compte, seule une sauvegarde permet de déplacer ou de retrouver votre bibliothèque. Créez-en une dans <b>Réglages</b>, sous <b>Sauvegarde</b>.</p>
</section>
