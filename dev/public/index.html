<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Sixpip preview</title>
    <link rel="stylesheet" href="/fields.css" />
    <link rel="stylesheet" href="/system.css" />
    <link rel="stylesheet" href="/wideLayout.css" />
    <style>
      body {
        margin: 0;
        overflow: hidden;
      }

      #root,
      #app {
        display: flex;
        flex: 1;
        min-width: 0;
        height: 100dvh;
        isolation: isolate;
      }

      /* Paper's menu moves the keyboard focus in a browser, but not on a phone. */
      #app :focus-visible {
        outline: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
