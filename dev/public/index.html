<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Backsoon</title>
    <link id="favicon" rel="icon" href="data:," />
    <link rel="stylesheet" href="/phone.css" />
    <link rel="stylesheet" href="/panel.css" />
  </head>
  <body>
    <div id="phone">
      <div id="root"></div>
      <div id="launch-screen">
        <div id="launch-icon"></div>
        <p id="launch-message" role="status">Starting Backsoon…</p>
      </div>
      <div id="system-sheet"></div>
      <div id="status-bar" aria-hidden="true">
        <span>9:41</span>
        <span class="camera-cutout"></span>
        <svg width="76" height="14" viewBox="0 0 76 14" fill="currentColor">
          <rect y="8" width="3" height="5" rx="1" />
          <rect x="5" y="6" width="3" height="7" rx="1" />
          <rect x="10" y="3.5" width="3" height="9.5" rx="1" />
          <rect x="15" y="1" width="3" height="12" rx="1" />
          <path
            d="M26 5a10.5 10.5 0 0 1 14 0M29 8.3a6 6 0 0 1 8 0"
            fill="none"
            stroke="currentColor"
            stroke-width="2"
            stroke-linecap="round"
          />
          <circle cx="33" cy="11.4" r="1.7" />
          <rect
            x="48.5"
            y="1"
            width="23"
            height="12"
            rx="3.8"
            fill="none"
            stroke="currentColor"
            opacity="0.4"
          />
          <rect x="50.5" y="3" width="19" height="8" rx="2" />
          <rect x="73" y="5" width="1.5" height="4" rx="0.7" opacity="0.4" />
        </svg>
      </div>
      <div id="home-indicator"></div>
    </div>
    <aside id="panel" aria-label="Preview controls"></aside>
  </body>
</html>
