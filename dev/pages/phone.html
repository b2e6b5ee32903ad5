<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Trundle</title>
    <link rel="icon" href="/mascot.svg" />
    <link rel="stylesheet" href="/fonts.css" />
    <link rel="stylesheet" href="/phone.css" />
  </head>
  <body>
    <div id="app"></div>
    <div id="status-bar" aria-hidden="true"></div>
    <p id="system-notice"></p>
    <p id="preview-error"></p>
    <script src="/config.js"></script>
    <script src="/dev/phone/main.bundle"></script>
  </body>
</html>
