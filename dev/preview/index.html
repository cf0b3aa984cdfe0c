<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Jiwar preview</title>
    <link rel="icon" href="data:," />
    <style>
      body {
        display: flex;
        align-items: center;
        justify-content: center;
        gap: 24px;
        height: 100dvh;
        margin: 0;
        background: #e2e8f0;
      }
      iframe {
        width: 390px;
        height: min(844px, 100dvh);
        border: 0;
        border-radius: 20px;
        background: #fff;
        box-shadow: 0 8px 32px #0f172a33;
      }
      @media (max-width: 719px) {
        iframe {
          width: 100vw;
          height: 100dvh;
          border-radius: 0;
        }
        #toolbar {
          position: fixed;
          top: 14%;
          right: 0;
        }
      }
    </style>
  </head>
  <body>
    <iframe title="Jiwar"></iframe>
    <div id="toolbar"></div>
    <script type="module" src="./toolbarEntry.tsx"></script>
  </body>
</html>
