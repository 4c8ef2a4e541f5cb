@page {
  size: A4;
  margin: 0;
}
body {
  font-size: 10pt;
  counter-reset: step;
}
section {
  display: flex;
  flex-direction: column;
  width: 210mm;
  height: 297mm;
  overflow: hidden;
}
header {
  position: relative;
  flex: none;
  height: 39.5mm;
  background: var(--mist);
  svg {
    position: absolute;
    inset: 0 0 -1px;
  }
}
h1 {
  position: relative;
  padding: 10mm 16mm 0;
  font-size: 22pt;
  color: var(--deep);
}
main {
  display: flex;
  flex: 1;
  flex-direction: column;
  justify-content: space-between;
  gap: 4mm;
  padding: 2mm 16mm 0;
  &:first-child {
    padding-top: 15mm;
  }
}
footer {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 6mm 16mm 10mm;
  font-size: 8.5pt;
  color: var(--muted);
}
.logo {
  display: flex;
  align-items: center;
  gap: 1.5mm;
  color: var(--tide);
  svg {
    width: 6mm;
  }
}
.intro {
  font-size: 11pt;
}
.hint {
  color: var(--muted);
}
h2 {
  display: flex;
  align-items: center;
  gap: 2.5mm;
  margin-bottom: 1mm;
  font-size: 13pt;
  counter-increment: step;
  &::before {
    content: counter(step);
    width: 6.5mm;
    border-radius: 50%;
    background: var(--tide);
    color: var(--white);
    font-size: 9.5pt;
    line-height: 6.5mm;
    text-align: center;
  }
}
.columns {
  display: flex;
  gap: 6mm;
  > * {
    flex: 1;
  }
}
.field {
  display: flex;
  flex-direction: column;
  margin-top: 3mm;
  .hint {
    flex: 1;
    font-size: 9pt;
  }
}
hr {
  height: 8.5mm;
  border: 0;
  border-bottom: 1px solid var(--line);
}
aside {
  padding: 3.5mm 4.5mm;
  border-radius: 3.5mm;
  background: var(--sand);
  h3 {
    margin-bottom: 0.5mm;
    font-size: 10pt;
    color: var(--amber);
  }
  .step & {
    margin-top: 3mm;
  }
}
ul {
  margin-top: 1mm;
}
li {
  display: flex;
  gap: 2.5mm;
  margin-top: 1.8mm;
  &::before {
    content: '';
    flex: none;
    width: 3.6mm;
    height: 3.6mm;
    margin-top: 0.6mm;
    border: 1px solid var(--tide);
    border-radius: 1mm;
  }
}
table {
  width: 100%;
  margin-top: 2.5mm;
  border-collapse: collapse;
  font-size: 9.5pt;
}
th,
td {
  padding: 1.8mm 2.5mm;
  border: 1px solid var(--line);
  text-align: left;
}
th {
  background: var(--mist);
  color: var(--deep);
}
.scale {
  display: flex;
  justify-content: space-between;
  span {
    width: 5.8mm;
    border: 1px solid var(--swell);
    border-radius: 50%;
    font-size: 8pt;
    line-height: 5.3mm;
    text-align: center;
    color: var(--muted);
  }
}
