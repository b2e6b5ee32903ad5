* {
  margin: 0;
}

body {
  color: var(--text);
  background: radial-gradient(70% 90% at 15% 20%, var(--primaryTint), transparent) fixed
    var(--background);
  font:
    14px / 19px Nunito-SemiBold,
    sans-serif;
}

main {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  gap: 24px 48px;
  box-sizing: border-box;
  min-height: 100vh;
  padding: 16px;
}

@media (min-width: 860px) {
  .phone-frame {
    position: sticky;
    inset-block: 20px;
  }
}

.phone-frame iframe {
  position: absolute;
  border: solid #05070c;
  outline: 2px solid var(--unmetBar);
  background: var(--background) padding-box;
  box-shadow: 0 24px 60px var(--shadow);
  transform-origin: top left;
}

.control-panel {
  display: grid;
  flex: 1 1 340px;
  grid-template-columns: repeat(auto-fit, minmax(min(340px, 100%), 1fr));
  gap: 12px;
  min-width: 0;
  max-width: 800px;
}

.control-panel > header,
.card:first-of-type,
.card:last-of-type {
  grid-column: 1 / -1;
}

header {
  display: flex;
  align-items: center;
  gap: 12px;
}

header img {
  height: 84px;
}

h1 {
  font: 30px / 36px Nunito-Black;
}

h2 {
  font: 18px / 23px Nunito-ExtraBold;
}

p,
dt {
  color: var(--secondaryText);
}

.card {
  display: flex;
  flex-direction: column;
  gap: 8px;
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 20px;
  background: var(--card);
}

.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(148px, 1fr));
  gap: 8px 12px;
}

dd {
  font: 18px / 26px Nunito-Black;
}
