<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Daykeep</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/preview.css" />
  </head>
  <body>
    <main id="phone">
      <div id="root"></div>
      <div id="alerts"></div>
    </main>
    <aside id="controls" aria-label="Preview controls">
      <h2>Daykeep preview</h2>
      <p>
        The phone app, with the browser standing in for the phone. Alerts ring while this tab is
        open.
      </p>
      <h3>Replace the records</h3>
      <button id="load-sample">Load sample data</button>
      <button id="load-decade">Load ten years</button>
      <button id="reset">Reset to a new install</button>
      <h3>Palette</h3>
      <div id="palettes"></div>
      <h3>Phone settings</h3>
      <label><input id="deny-permission" type="checkbox" /> Deny notification permission</label>
      <label><input id="deny-camera" type="checkbox" /> Deny the camera</label>
      <label><input id="large-text" type="checkbox" /> Text at 200%</label>
      <button id="close-controls">Back to Daykeep</button>
    </aside>
  </body>
</html>
