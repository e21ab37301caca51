<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Romer</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="app.css" />
    <script src="loadBundle.js" defer></script>
  </head>
  <body data-bars="hidden">
    <div id="root"></div>
    <div id="status-bar" aria-hidden="true">
      <span id="status-time"></span>
      <svg width="26" height="13" viewBox="0 0 26 13" fill="currentColor">
        <rect x="0.5" y="0.5" width="22" height="12" rx="3.5" fill="none" stroke="currentColor" opacity="0.5" />
        <rect x="2" y="2" width="15" height="9" rx="2" />
        <path d="M24 4.5a2.1 2.1 0 0 1 0 4z" opacity="0.5" />
      </svg>
    </div>
    <div id="home-indicator"></div>
    <div id="splash">
      <img src="icons/splash.png" alt="" width="160" height="160" />
      <pre id="splash-message">Compiling Romer…</pre>
    </div>
  </body>
</html>
