<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Bowerbird</title>
        <link rel="icon" href="/preview/logo.svg" />
        <link rel="stylesheet" href="/preview.css" />
        <link rel="stylesheet" href="/window-row.css" />
        <link rel="stylesheet" href="/dev-panel.css" />
    </head>
    <body>
        <div id="root"><p class="start-message" role="status">Starting Bowerbird…</p></div>
    </body>
</html>
