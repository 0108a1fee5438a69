.workbench {
  position: fixed;
  inset: 0;
  display: flex;
  justify-content: center;
  align-items: flex-start;
  gap: 32px;
  padding: 16px;
  overflow: auto;
  color-scheme: light dark;
  color: light-dark(#0d2129, #eaf2f4);
  background: light-dark(#dde3e6, #0a1317);
  font:
    13px/1.4 system-ui,
    sans-serif;
}
.workbench iframe {
  flex: none;
  position: sticky;
  top: 0;
  border: 0;
  border-radius: 44px;
  box-shadow:
    0 0 0 6px #05090b,
    0 12px 40px #0005;
}
.workbench aside {
  flex: 0 1 860px;
}
.workbench h1 {
  margin: 0;
  font-size: 22px;
}
.workbench aside > p {
  margin: 2px 0 8px;
  opacity: 0.75;
}
.workbench #simulator-panel {
  margin-top: 10px;
  columns: 390px;
  column-gap: 12px;
}
.workbench section {
  break-inside: avoid;
  margin-bottom: 12px;
  padding: 12px 14px;
  border-radius: 16px;
  background: light-dark(#fff, #142229);
}
.workbench h2 {
  margin: 0 0 6px;
  font-size: 15px;
}
.workbench .row {
  display: grid;
  grid-template-columns: 100px 1fr;
  align-items: center;
  min-height: 32px;
}
.workbench .row > span {
  opacity: 0.75;
}
.workbench .row > div {
  display: flex;
  flex-wrap: wrap;
  gap: 4px;
  min-width: 0;
  padding: 2px 0;
}
.workbench button,
.workbench ::file-selector-button {
  padding: 5px 10px;
  border: 0;
  border-radius: 14px;
  color: inherit;
  background: light-dark(#eef3f4, #1e3038);
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}
.workbench button[aria-pressed="true"] {
  color: light-dark(#fff, #06232a);
  background: light-dark(#0a6b7c, #5cc8da);
}
