@page {
  size: A4 landscape;
  margin: 0;
}
section {
  position: relative;
  display: flex;
  flex-direction: column;
  width: 297mm;
  height: 210mm;
  padding: 19mm 42mm 0;
  overflow: hidden;
  font-size: 13pt;
  text-align: center;
  &::after {
    content: '';
    position: absolute;
    inset: 9mm;
    border: 0.7mm solid var(--tide);
    border-radius: 5mm;
  }
}
.illustration {
  position: absolute;
  bottom: 9mm;
  left: 9mm;
  width: 279mm;
  border-radius: 0 0 5mm 5mm;
}
.logo {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 2.5mm;
  font-size: 14pt;
  color: var(--tide);
  svg {
    width: 11mm;
  }
}
h1 {
  margin-top: 3mm;
  font-size: 36pt;
  color: var(--deep);
}
main {
  display: flex;
  flex: 1;
  flex-direction: column;
  justify-content: space-between;
}
footer {
  position: relative;
  padding: 37mm 0 12.5mm;
  font-size: 9.5pt;
  color: var(--white);
}
.intro {
  margin-top: 3mm;
  text-wrap: balance;
}
.columns {
  display: flex;
  gap: 14mm;
  > * {
    flex: 1;
  }
}
/* On a certificate the label sits under its line. */
.field {
  display: flex;
  flex-direction: column-reverse;
  b {
    padding-top: 1mm;
    font-size: 10pt;
    font-weight: 400;
    color: var(--muted);
  }
  main > & {
    margin-inline: 28mm;
  }
}
main > .columns:last-child {
  margin-inline: 28mm;
}
hr {
  height: 12mm;
  border: 0;
  border-bottom: 1px solid var(--muted);
}
.scale {
  display: flex;
  justify-content: center;
  gap: 1.5mm;
  margin-top: 3mm;
  span {
    width: 8.4mm;
    border: 1px solid var(--tide);
    border-radius: 50%;
    font-size: 9pt;
    line-height: 7.9mm;
    color: var(--tide);
  }
  span:nth-child(5n):not(:last-child) {
    margin-right: 4mm;
  }
  span:last-child {
    background: var(--sun);
    color: var(--ink);
  }
}
