<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <!-- When its connection fails, Firestore asks Google for a picture. This stops it. -->
    <meta
      http-equiv="Content-Security-Policy"
      content="img-src 'self' data: blob:" />
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./phone.css" />
    <title>Canterline</title>
  </head>
  <body>
    <main id="app"></main>
    <script type="module" src="./index.ts"></script>
  </body>
</html>
