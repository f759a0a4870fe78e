<!doctype html>
<html lang="he" dir="rtl">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>%WEB_TITLE%</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        overscroll-behavior: none;
        background: #bfe8ff;
        user-select: none;
        -webkit-tap-highlight-color: transparent;
      }
      #root {
        display: flex;
      }
      img {
        -webkit-user-drag: none;
      }
      body.framed {
        background: #e9eef3;
      }
      .phone-frame {
        position: fixed;
        top: 50%;
        left: 50%;
        border: 12px solid #1d2733;
        border-radius: 30px;
        background: #bfe8ff;
        box-shadow: 0 20px 50px rgb(29 39 51 / 30%);
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
