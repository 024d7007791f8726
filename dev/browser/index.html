<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Lovage</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./frame.css" />
  </head>
  <body>
    <main id="phone"></main>
    <button id="shake" type="button">Shake</button>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
