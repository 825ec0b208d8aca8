body {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    justify-content: center;
    gap: 48px;
    min-height: 100vh;
    margin: 0;
    background: #dde3e4;
    color: #12201f;
    font: 14px/1.5 system-ui, sans-serif;
}
iframe {
    width: min(390px, 100vw);
    height: min(844px, 100vh);
    border: 0;
}
aside {
    width: 260px;
}
h1 {
    font-size: 17px;
}
form {
    display: grid;
    gap: 10px;
}
label {
    display: flex;
    align-items: center;
    justify-content: space-between;
}
select,
button {
    min-width: 116px;
    padding: 6px;
    border: 1px solid #849291;
    border-radius: 8px;
    background: #fff;
    font: inherit;
}
@media (min-width: 500px) {
    iframe {
        height: min(844px, 96vh);
        border-radius: 28px;
        box-shadow: 0 12px 48px #12201f33;
    }
}
