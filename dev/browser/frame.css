@font-face {
  font-family: 'Fraunces-SemiBold';
  src: url('../../assets/fonts/Fraunces-SemiBold.ttf');
}
@font-face {
  font-family: 'DMSans-Regular';
  src: url('../../assets/fonts/DMSans-Regular.ttf');
}
@font-face {
  font-family: 'DMSans-Medium';
  src: url('../../assets/fonts/DMSans-Medium.ttf');
}
@font-face {
  font-family: 'DMSans-SemiBold';
  src: url('../../assets/fonts/DMSans-SemiBold.ttf');
}
@font-face {
  font-family: 'DMSans-Italic';
  src: url('../../assets/fonts/DMSans-Italic.ttf');
}
@font-face {
  font-family: 'Feather';
  src: url('@react-native-vector-icons/feather/fonts/Feather.ttf');
}

html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#phone {
  display: flex;
  width: 100%;
  height: 100%;
  overflow: hidden;
}

#phone * {
  scrollbar-width: none;
}

/* A browser scrolls clipped views to reveal the focus, which displaces a sheet. */
#phone [style*='overflow: hidden'],
#phone [style*='overflow-y: hidden'] {
  overflow: clip !important;
}

/* A phone's multiline input grows with its text. */
#phone textarea {
  field-sizing: content;
}

#shake {
  display: none;
}

/* A wide window shows the app at phone size. */
@media (min-width: 600px) {
  body {
    display: flex;
    align-items: center;
    justify-content: center;
    gap: 24px;
    background: #e8e7e1;
  }
  #phone {
    width: 390px;
    height: min(844px, 100% - 32px);
    border-radius: 32px;
    box-shadow: 0 12px 40px #0003;
  }
  #shake {
    display: block;
    padding: 12px 20px;
    border: 1px solid #1e7a46;
    border-radius: 12px;
    background: #fff;
    color: #1e7a46;
    font: 16px 'DMSans-SemiBold';
    cursor: pointer;
  }
}
