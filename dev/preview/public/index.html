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
    <iframe id="phone" title="Romer"></iframe>
    <aside id="panel" aria-label="Simulator"></aside>
    <script>
      document.getElementById('phone').src = `app.html${location.search}`;
    </script>
  </body>
</html>
