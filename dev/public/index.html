<!doctype html>
<html lang="en-GB">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>Quietline preview</title>
  <link rel="icon" href="data:,">
  <link rel="stylesheet" href="/preview.css">
</head>
<body>
  <div id="root"></div>
  <aside id="panel">Building the preview…</aside>
  <script src="/dev/main.bundle?platform=web&dev=true&lazy=true" defer></script>
  <!-- The body's closing tag is omitted because Expo would insert the phone's entry script before it. -->
