html {
  background: #26272c;
  color-scheme: dark;
  display: flex;
}

body {
  background: #000;
  /* Makes the body the containing block of fixed elements, so that modals stay inside the frame. */
  transform: translateZ(0);
  user-select: none;
  width: 100%;
}

/* A window wider than a tablet shows a phone. */
@media (min-width: 1100px) {
  html body {
    border-radius: 44px;
    box-shadow: 0 24px 80px #000a;
    margin: auto;
    max-height: 844px;
    width: 390px;
  }

  html {
    overflow: hidden;
  }
}

* {
  scrollbar-width: none;
}

input {
  outline: none;
}

::selection {
  background: #6b1418;
}

.status-bar,
.home-indicator {
  pointer-events: none;
  position: fixed;
}

.status-bar {
  align-items: center;
  color: #fff;
  display: flex;
  font: 14px Nunito-ExtraBold;
  left: 40px;
  top: 0;
}

.home-indicator {
  background: #fff;
  border-radius: 3px;
  bottom: 8px;
  height: 5px;
  left: calc(50% - 67px);
  width: 134px;
}

/* The keyboard stand-in; its height is 0 unless keyboard.js sets the variable. */
body:has(input:not([role]):focus)::after {
  background: #2b2b2e;
  color: #9b9b9b;
  content: 'Keyboard';
  display: grid;
  font: 15px Nunito-Bold;
  height: var(--keyboard-height, 0);
  inset: auto 0 0;
  overflow: hidden;
  place-items: center;
  position: fixed;
  z-index: 10000;
}

.share-sheet {
  align-items: center;
  background: #1c1d23;
  display: flex;
  flex-direction: column;
  gap: 16px;
  inset: 0;
  justify-content: center;
  padding: 24px;
  position: fixed;
}

.share-sheet img {
  border-radius: 12px;
  max-height: 80%;
  max-width: 100%;
}

.share-sheet nav {
  display: flex;
  gap: 8px;
}

.share-sheet nav * {
  background: #2c2f35;
  border: 0;
  border-radius: 12px;
  color: #fff;
  cursor: pointer;
  font: 15px/44px Nunito-ExtraBold;
  padding: 0 28px;
  text-decoration: none;
}

.share-sheet nav a {
  background: #c91d24;
}
