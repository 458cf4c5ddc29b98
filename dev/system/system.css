.phone {
  position: relative;
  isolation: isolate;
  overflow: hidden;
  width: 390px;
  height: clamp(700px, 100vh - 48px, 844px);
  border-radius: 48px;
  box-shadow:
    0 0 0 10px #1d2321,
    0 24px 60px #0005;
}
.phone iframe {
  width: 100%;
  height: 100%;
  border: 0;
}
.system-screen {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  gap: 12px;
  padding: 56px 20px 40px;
}
.status-bar {
  position: absolute;
  inset: 14px 40px auto;
  display: flex;
  justify-content: space-between;
  color: white;
  font:
    15px Poppins-SemiBold,
    sans-serif;
  mix-blend-mode: difference;
  pointer-events: none;
}
.home-bar {
  position: absolute;
  inset: auto 128px 0;
  height: 21px;
  padding: 8px 0;
  background: white content-box;
  mix-blend-mode: difference;
}
.notification {
  position: absolute;
  inset: 48px 12px auto;
  display: grid;
  padding: 12px 16px;
  border-radius: 20px;
  background: var(--surface);
  box-shadow: 0 8px 24px #0004;
  animation: show-notification 4s both;
}
@keyframes show-notification {
  0%,
  100% {
    translate: 0 -160px;
  }
  8%,
  92% {
    translate: 0;
  }
}
.scrim {
  justify-content: center;
  padding-inline: 40px;
  background: #0008;
}
.scrim section > .row {
  justify-content: end;
  margin-top: 8px;
}
.scrim img {
  width: 30px;
  margin-right: 4px;
}
.launcher {
  display: grid;
  grid-template-columns: repeat(4, 1fr);
  align-content: start;
  gap: 20px 0;
  padding-top: 80px;
  background: linear-gradient(160deg, #27435f, #7a5577 60%, #c9805e);
}
.launcher button {
  display: grid;
  justify-items: center;
  gap: 4px;
  padding: 0;
  background: none;
  color: white;
  font-size: 11px;
}
.launcher img {
  width: 60px;
  border-radius: 14px;
}
.launcher [data-shielded='true'] img {
  filter: brightness(0.5);
}
.other-app {
  background: var(--page);
}
.other-app > button {
  align-self: start;
}
.post {
  flex: 1;
  border-radius: 20px;
  background: var(--surface);
}
.shield {
  background: linear-gradient(#10262b, #1b3a3f);
  color: #fff4e2;
  text-align: center;
}
.shield img {
  width: 128px;
  margin: auto auto 12px;
  border-radius: 30px;
}
.shield p {
  margin-bottom: auto;
}
.shield button {
  height: 56px;
  background: none;
  color: inherit;
  font:
    17px Poppins-SemiBold,
    sans-serif;
}
.shield .primary {
  background: #ff7a52;
  color: #1c0d07;
}
