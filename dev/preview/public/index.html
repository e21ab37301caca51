<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Romer preview</title>
    <link rel="icon" href="icons/icon.png" />
    <link rel="stylesheet" href="frame.css" />
  </head>
  <body>
    <iframe id="phone" title="Romer" src="app.html"></iframe>
    <aside id="panel" aria-label="Simulator"></aside>
  </body>
</html>
