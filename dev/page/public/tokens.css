@font-face {
  font-family: Montserrat;
  font-weight: 500;
  src: url('/fonts/500Medium/Montserrat_500Medium.ttf');
}

@font-face {
  font-family: Montserrat;
  font-weight: 600;
  src: url('/fonts/600SemiBold/Montserrat_600SemiBold.ttf');
}

@font-face {
  font-family: Montserrat;
  font-weight: 700;
  src: url('/fonts/700Bold/Montserrat_700Bold.ttf');
}

:root {
  color-scheme: light dark;
  --page: light-dark(#ebedf0, #040508);
  --slab: light-dark(#ffffff, #151516);
  --well: light-dark(#f2f4f7, #242427);
  --text: light-dark(#1b1b1c, #fbfcff);
  --muted: light-dark(#63646e, #a3a4ad);
  --line: light-dark(#d8dade, #3a3a3e);
  --brand: light-dark(#203686, #2a6fdb);
  --brand-text: light-dark(#203686, #6aa6ff);
  --brand-tint: light-dark(#e1f0ff, #212945);
  --good: light-dark(#17633a, #6fd79b);
  --good-tint: light-dark(#dff3e6, #12301f);
  --bad: light-dark(#b71c1c, #ff9c94);
  --bad-tint: light-dark(#fde7e7, #3d1616);
  --on-brand: #ffffff;
  --water: #4d94ff;
  --sun: #ffed32;
}
