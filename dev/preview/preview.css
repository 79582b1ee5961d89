/* A phone draws no focus ring around a text input. */
body input,
body textarea {
  outline: none;
}

@media (min-width: 760px) {
  html {
    display: flex;
    align-items: center;
    justify-content: center;
    gap: 40px;
    background: #e2e8f0;
  }

  /* The transform makes <body> the containing block of modals, which have position: fixed. */
  html > body {
    width: 390px;
    height: min(844px, 100vh - 32px);
    border-radius: 32px;
    clip-path: inset(0 round 32px);
    transform: translateZ(0);
  }

  aside {
    width: 300px;
    max-height: 100vh;
    overflow-y: auto;
    color: #0f172a;
    font:
      14px/1.4 system-ui,
      sans-serif;
  }
  aside section {
    display: grid;
    gap: 8px;
    margin: 12px 0;
    padding: 16px;
    border-radius: 16px;
    background: #fff;
  }
  aside h2 {
    margin: 0;
    font-size: 15px;
    font-weight: 600;
  }
  aside p {
    margin: 0;
    color: #475569;
  }
  aside button {
    padding: 8px 12px;
    border: 0;
    border-radius: 10px;
    background: #eff6ff;
    color: #1d4ed8;
    cursor: pointer;
  }
  aside article button {
    margin: 6px 6px 0 0;
  }
}

/* react-native-web ignores thumbColor while a Switch is on. */
div:has(> input[role='switch']) > div:nth-child(2) {
  background-color: #fff !important;
}
