#root {
  justify-content: center;
  gap: 24px;
  background: #2a303a;
}

.phone {
  display: flex;
  flex-direction: column;
  position: relative;
  width: 100%;
  max-width: 430px;
  overflow: clip;
}

.demo-panel {
  display: none;
  flex-direction: column;
  gap: 8px;
  padding-top: 24px;
}

.demo-panel button {
  padding: 10px 14px;
  border: 0;
  border-radius: 8px;
  background: #3a4250;
  color: #f8fafc;
  text-align: left;
  cursor: pointer;
}

@media (min-width: 700px) {
  .demo-panel {
    display: flex;
  }
}

/* react-native-web ignores thumbColor while a switch is on. */
div:has(+ input[role='switch']) {
  background-color: #fff !important;
}

/* A phone draws no focus ring around an input. */
.phone :is(input, textarea) {
  outline: none;
}

/* A multiline input grows with its text, as on a phone. */
textarea {
  field-sizing: content;
}

/* Focusing an input in an opening sheet would scroll a container with hidden overflow. */
.phone div[style*='overflow: hidden'] {
  overflow: clip !important;
}
