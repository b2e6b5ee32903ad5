<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Trundle preview</title>
    <link rel="icon" href="/mascot.svg" />
    <link rel="stylesheet" href="/fonts.css" />
    <link rel="stylesheet" href="/panel.css" />
    <link rel="stylesheet" href="/controls.css" />
  </head>
  <body>
    <div id="preview"></div>
    <script src="/dev/panel/main.bundle"></script>
  </body>
</html>
