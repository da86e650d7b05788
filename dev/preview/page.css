:root {
  --inset-top: 47px;
  --inset-bottom: 34px;
  color-scheme: dark;
}

@media (max-height: 700px) {
  :root {
    --inset-top: 24px;
    --inset-bottom: 16px;
  }
}

/* A page cannot set env(safe-area-inset-*), so this pads the element that measures them. */
body > div[style*='safe-area-inset'] {
  padding: var(--inset-top) 0 var(--inset-bottom) !important;
}

/* The first name in react-native-web's system font list. Inter, if installed, is close to it. */
@font-face {
  font-family: -apple-system;
  font-weight: 400;
  src: local('Inter Regular'), local('Inter');
}

@font-face {
  font-family: -apple-system;
  font-weight: 500;
  src: local('Inter Medium');
}

@font-face {
  font-family: -apple-system;
  font-weight: 600;
  src: local('Inter SemiBold'), local('Inter Semi Bold');
}

@font-face {
  font-family: -apple-system;
  font-weight: 700;
  src: local('Inter Bold');
}

* {
  scrollbar-width: none;
}

html,
body,
.app {
  height: 100%;
}

body {
  margin: 0;
  overflow: hidden;
  background: #131313;
  color: white;
  font-family: -apple-system, system-ui, sans-serif;
  user-select: none;
}

body:has(.phone-frame) {
  display: grid;
  place-items: center;
  background: #2b2b30;
}

.phone-frame {
  width: 390px;
  height: min(844px, 100vh - 40px);
  border: 8px solid black;
  border-radius: 48px;
  box-shadow: 0 24px 64px #0008;
}

.app {
  display: flex;
  flex-direction: column;
}

.status-bar,
.home-indicator {
  position: fixed;
  z-index: 10000;
  pointer-events: none;
}

.status-bar {
  inset: 0 28px auto 36px;
  display: flex;
  align-items: center;
  gap: 4px;
  height: var(--inset-top);
  font-size: 15px;
  font-weight: 600;
}

.status-bar time {
  flex: 1;
}

.status-bar time::before {
  content: '9:41';
}

.home-indicator {
  inset: auto 33% 7px;
  height: 5px;
  border-radius: 3px;
  background: white;
}

.picker {
  box-sizing: border-box;
  width: 100%;
  max-width: none;
  margin: auto 0 0;
  padding: 8px 16px calc(var(--inset-bottom) + 12px);
  border: 0;
  border-radius: 16px 16px 0 0;
  outline: 0;
  background: #1c1c1e;
}

.picker::backdrop {
  background: #0009;
}

.picker header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  font-size: 17px;
  font-weight: 600;
}

.picker button {
  min-height: 44px;
  padding: 0;
  border: 0;
  background: none;
  color: #64b5ff;
  font: inherit;
  cursor: pointer;
}

.picker section {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 12px 8px;
  margin: 4px 0 16px;
}

.picker section button {
  color: white;
  font-size: 13px;
  text-align: left;
}

.picker :is(img, video) {
  display: block;
  width: 100%;
  height: min(150px, 20vh);
  margin-bottom: 6px;
  border-radius: 8px;
  object-fit: cover;
}

.picker > button {
  width: 100%;
  border-radius: 12px;
  background: #2c2c2e;
}
