section {
  --background: var(--white);
  display: flex;
  flex-direction: column;
  width: 360px;
  height: 640px;
  background: var(--background);
}
.illustration {
  flex: none;
  height: 246px;
  background: var(--backdrop);
}
main {
  flex: 1;
  padding: 12px 24px 0;
}
h2 {
  font-size: 15px;
  color: var(--primary);
}
h1 {
  margin: 6px 0 14px;
  font-size: 27px;
  line-height: 1.3;
  letter-spacing: -0.3px;
  text-wrap: balance;
  white-space-collapse: preserve-breaks;
}
p {
  margin-bottom: 16px;
  font-size: 21px;
  text-wrap: pretty;
}
.card {
  margin-top: 8px;
  padding: 10px 14px 12px;
  border-radius: 14px;
  background: var(--tint);
  font-size: 18px;
  line-height: 1.4;
  text-wrap: pretty;
  b {
    display: flex;
    align-items: center;
    gap: 6px;
    margin-bottom: 2px;
    font-size: 15px;
    color: var(--primary);
  }
  svg {
    width: 15px;
  }
  &.avoid {
    background: none;
    box-shadow: inset 0 0 0 1.5px var(--line);
  }
  &.avoid,
  &.avoid b {
    color: var(--muted);
  }
}
li {
  display: flex;
  gap: 12px;
  margin-top: 12px;
  font-size: 19px;
  counter-increment: step;
  &::before {
    content: counter(step);
    flex: none;
    width: 28px;
    height: 28px;
    border-radius: 50%;
    background: var(--primary);
    color: var(--white);
    font-size: 15px;
    font-weight: 600;
    line-height: 28px;
    text-align: center;
  }
}
footer {
  display: flex;
  align-items: center;
  gap: 6px;
  padding: 8px 24px 16px;
  font-size: 13px;
  color: var(--muted);
  svg {
    width: 20px;
  }
  b {
    flex: 1;
  }
}
.title-slide {
  --background: var(--primary);
  &,
  footer {
    color: var(--white);
  }
  .illustration {
    height: 296px;
  }
  h2 {
    color: var(--sun);
  }
  h1 {
    font-size: 33px;
  }
}
