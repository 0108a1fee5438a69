/* The navigator's full-screen wrappers around a sheet must let the pointer through to the map. */
div:has(.sheet):not(:has([role="toolbar"], [role="region"])) {
  pointer-events: none;
}
* {
  scrollbar-width: none;
}
.sheet {
  position: absolute;
  inset: auto 0 0;
  display: flex;
  flex-direction: column;
  overflow: hidden;
  pointer-events: auto;
}
.sheet-grabber {
  position: absolute;
  inset: 0 25% auto;
  height: 22px;
  cursor: grab;
  touch-action: none;
}
.map-annotation {
  pointer-events: none;
}
.system-bars {
  position: fixed;
  inset: 0;
  z-index: 10000;
  pointer-events: none;
  font: 16px Inter_600SemiBold;
}
.system-bars header {
  display: flex;
  align-items: center;
  gap: 6px;
  padding: 0 28px 0 40px;
}
.system-bars header span {
  flex: 1;
}
.system-bars footer {
  position: absolute;
  inset: auto 33% 8px;
  height: 5px;
  border-radius: 3px;
  background: currentColor;
}
.lock-screen {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 24px;
  padding: 96px 16px 48px;
  color: #fff;
  background: linear-gradient(#0b3a46, #06161c);
  pointer-events: auto;
  cursor: pointer;
}
.lock-screen h1 {
  margin: 0;
  font-size: 56px;
  font-weight: normal;
}
.lock-screen p {
  align-self: stretch;
  display: grid;
  gap: 2px;
  padding: 14px 16px;
  border-radius: 20px;
  background: #ffffff26;
  font-family: Inter_400Regular;
}
.lock-screen small {
  margin-top: auto;
}
