<!doctype html>
<html lang="en-IN">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Deskari</title>
    <link rel="icon" href="data:," />
    <style>
      html {
        height: 100%;
        overflow: hidden;
        background: #dce5df;
      }
      body {
        height: 100%;
        margin: 0 auto;
        /* Confines sheets, which have a fixed position, to the column. */
        contain: paint;
        background: #033921;
      }
      #root {
        display: flex;
        height: 100%;
      }
      /* The app's fields draw their own focus border. */
      input,
      textarea {
        outline: none;
      }
      textarea {
        field-sizing: content;
        resize: none;
      }
      @media (min-width: 600px) {
        body {
          width: 390px;
          box-shadow: 0 0 40px rgb(3 57 33 / 18%);
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script>
      // react-native-web takes its window width from visualViewport; the app's window is the column.
      Object.defineProperty(visualViewport, 'width', { get: () => document.body.clientWidth });
    </script>
    <script src="/dev/preview/index.bundle?platform=web&dev=true&transform.reactCompiler=true"></script>
  </body>
</html>
