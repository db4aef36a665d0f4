<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Washwright</title>
    <link rel="icon" href="data:," />
  </head>
  <body>
    <main id="phone"></main>
    <div id="panel"></div>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
