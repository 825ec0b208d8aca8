html,
body,
#root {
    height: 100%;
    margin: 0;
    overflow: clip;
}
#root {
    display: flex;
}

/* Matches a phone: Korean wraps between words, and there are no scrollbars or input outlines. */
body {
    color-scheme: light dark;
    word-break: keep-all;
}
* {
    scrollbar-width: none;
    -webkit-tap-highlight-color: transparent;
}
input,
textarea {
    outline: none;
}
/* A multiline field grows with its text, as on a phone. */
textarea {
    field-sizing: content;
}

@font-face {
    font-family: MaterialDesignIcons;
    src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}
@font-face {
    font-family: Pretendard-Regular;
    src: url('../../src/assets/fonts/Pretendard-Regular.otf');
}
@font-face {
    font-family: Pretendard-Medium;
    src: url('../../src/assets/fonts/Pretendard-Medium.otf');
}
@font-face {
    font-family: Pretendard-SemiBold;
    src: url('../../src/assets/fonts/Pretendard-SemiBold.otf');
}
@font-face {
    font-family: Pretendard-Bold;
    src: url('../../src/assets/fonts/Pretendard-Bold.otf');
}
@font-face {
    font-family: HayaniStickers;
    src: url('../../src/assets/fonts/HayaniStickers.ttf');
}
/* Represents the phone's system font, which supplies the sticker font's Hangul. */
@font-face {
    font-family: HayaniStickers;
    src: url('../../src/assets/fonts/Pretendard-Medium.otf');
    unicode-range: U+1100-11FF, U+3130-318F, U+AC00-D7AF;
}
