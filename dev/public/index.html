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
      /* A phone detaches an inactive tab. A browser would paint it behind the active one. */
      [style*="z-index: -1"] > [aria-hidden="true"] {
        visibility: hidden;
      }
      /* A browser ignores `selectionColor`, and its default is blue. */
      ::selection {
        background: rgb(255 42 26 / 35%);
      }
    </style>
    <script>
      // In a browser, expo-gl ignores `msaaSamples={0}`, and the default is to multisample.
      const { getContext } = HTMLCanvasElement.prototype;
      HTMLCanvasElement.prototype.getContext = function (contextType, attributes) {
        return getContext.call(this, contextType, { antialias: false, ...attributes });
      };
    </script>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
