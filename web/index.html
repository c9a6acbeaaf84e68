<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="theme-color" content="#0F172A" />
    <link rel="icon" href="/favicon.svg" type="image/svg+xml" />
    <title>Waste Tracking</title>
  </head>
  <body>
    <div id="root"></div>
    <noscript>Waste Tracking needs JavaScript.</noscript>
    <script type="module" src="/src/main.tsx"></script>
  </body>
</html>
