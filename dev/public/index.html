<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Alidade</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        overflow: clip;
        background: black;
      }
      #root {
        display: flex;
      }
      /* Keeps a covered screen's size, as a phone does. Under "display: none", FlashList
         measures every row as 0 high and mounts them all. */
      [aria-hidden="true"][style*="display: none"] {
        display: flex !important;
        visibility: hidden;
      }
      /* A browser ignores `selectionColor`, and its default is blue. */
      ::selection {
        background: rgb(255 42 26 / 35%);
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
