<!DOCTYPE html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Hayani preview</title>
        <link rel="icon" href="data:," />
        <link rel="stylesheet" href="./panel.css" />
    </head>
    <body>
        <iframe title="Hayani" src="./app.html"></iframe>
        <aside>
            <h1>Development controls</h1>
            <p>Choose a test login, then tap any sign-in button. Changing it signs the app out.</p>
            <form id="controls"></form>
        </aside>
        <script type="module" src="./panel.js"></script>
    </body>
</html>
