<!doctype html>
<html lang="hi">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, interactive-widget=resizes-content" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        background: #070b14;
        color: #f6f8ff;
        color-scheme: dark;
      }
      #root {
        display: flex;
      }
      /* Shown while the app downloads, which takes a while on a weak network. */
      #root:empty::after {
        content: "गाँव टैक्सी · Gaon Taxi …";
        margin: auto;
        font: 700 19px sans-serif;
      }
    </style>
  </head>
  <body>
    <noscript>इस ऐप के लिए JavaScript चालू करें। Turn on JavaScript to use this app.</noscript>
    <div id="root"></div>
  </body>
</html>
