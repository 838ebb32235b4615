<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="/app/favicon.svg" type="image/svg+xml" />
    <link rel="stylesheet" href="/dev/page/page.css" />
    <script type="module" src="/dev/page/index.js"></script>
    <title>Stepwell dev tools</title>
  </head>
  <body>
    <header>
      <h1>
        <img src="/app/favicon.svg" alt="" /> Stepwell <span>dev tools</span>
      </h1>
      <a id="open-app" target="_blank">Open the app</a>
      <a href="/openapi.json" target="_blank">OpenAPI</a>
      <button id="reset">Reset demo</button>
    </header>
    <p id="status" role="status"></p>
    <main>
      <div class="phones">
        <figure>
          <figcaption>A professional</figcaption>
          <iframe
            data-host="pro"
            data-email="maya@demo.example"
            title="The app as a professional"
          ></iframe>
        </figure>
        <figure>
          <figcaption>Her client</figcaption>
          <iframe
            data-host="client"
            data-email="sam@demo.example"
            title="The app as a client"
          ></iframe>
        </figure>
      </div>
      <div class="tools">
        <section>
          <h2>Clock</h2>
          <p id="now" class="now"></p>
          <p>Moving it here also runs the 15-minute job once.</p>
          <div class="buttons">
            <button data-minutes="15">+15 min</button>
            <button data-minutes="60">+1 hour</button>
            <button data-minutes="1440">+1 day</button>
            <button id="real-time">Real time</button>
          </div>
          <form id="set-clock" class="buttons">
            <input
              name="now"
              type="datetime-local"
              aria-label="New time"
              required
            />
            <button>Set</button>
          </form>
          <button id="run-jobs" class="main">Run the 15-minute job now</button>
        </section>
        <section>
          <h2>Inbox</h2>
          <ul
            id="mail"
            data-empty="No email yet. Sign-in codes arrive here."
          ></ul>
        </section>
        <section>
          <h2>Pushes</h2>
          <ul id="pushes" data-empty="No push has been sent yet."></ul>
        </section>
        <section>
          <h2>Test logins</h2>
          <p>
            The demo clinic’s people are made up. Each opens the app, signed in.
          </p>
          <div id="logins" class="buttons"></div>
        </section>
      </div>
    </main>
  </body>
</html>
