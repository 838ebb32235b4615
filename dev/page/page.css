* {
  box-sizing: border-box;
}
body {
  margin: 0;
  background: #f2f5f8;
  color: #1b2733;
  font:
    14px/1.45 Inter,
    system-ui,
    sans-serif;
}
header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 20px;
  padding: 8px 24px;
  background: #0077c8;
  color: #fff;
}
header a {
  color: inherit;
  font-weight: 600;
}
header button {
  border-color: #fff;
  background: none;
  color: inherit;
}
h1 {
  display: flex;
  flex: 1;
  align-items: center;
  gap: 8px;
  margin: 0;
  font-size: 20px;
  white-space: nowrap;
}
h1 img {
  width: 36px;
}
h1 span {
  font-weight: 400;
}
h2 {
  margin: 0;
  font-size: 16px;
}
p {
  margin: 0;
  color: #566573;
}
main,
.phones,
.buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
main {
  justify-content: center;
  gap: 24px;
  padding: 16px;
}
.phones {
  justify-content: center;
  gap: 24px;
  max-width: 100%;
}
figure {
  width: 390px;
  max-width: 100%;
  margin: 0;
}
figcaption {
  margin: 0 0 8px 8px;
  font-weight: 600;
}
iframe {
  width: 100%;
  height: clamp(600px, 100vh - 128px, 844px);
  border: 0;
  border-radius: 24px;
  background: #fff;
  box-shadow: 0 4px 16px #1b273326;
}
.tools {
  display: grid;
  flex: 1 1 320px;
  align-content: start;
  gap: 12px;
  max-width: 520px;
}
section {
  display: grid;
  gap: 8px;
  padding: 16px;
  border: 1px solid #dde3e9;
  border-radius: 12px;
  background: #fff;
}
button,
input {
  min-height: 44px;
  padding: 0 12px;
  border: 1px solid #0077c8;
  border-radius: 8px;
  background: #fff;
  font: inherit;
}
input {
  flex: 1;
  border-color: #8794a1;
}
button {
  color: #005a9c;
  font-weight: 600;
  cursor: pointer;
}
button:hover,
button:disabled {
  opacity: 0.75;
}
button.main {
  background: #0077c8;
  color: #fff;
}
.now {
  color: inherit;
  font-size: 18px;
  font-weight: 600;
}
ul {
  max-height: 220px;
  margin: 0;
  padding: 0;
  overflow: auto;
  list-style: none;
}
ul:empty::before {
  color: #566573;
  content: attr(data-empty);
}
li {
  padding: 8px 0;
  border-top: 1px solid #dde3e9;
}
li p {
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}
#status:not(:empty) {
  position: fixed;
  bottom: 24px;
  left: 50%;
  padding: 12px 16px;
  border-radius: 8px;
  background: #1b2733;
  color: #fff;
  translate: -50%;
}
