/* Keeps what has the focus clear of a notification. */
html {
  scroll-padding-bottom: 5rem;
}

body {
  background: var(--ground);
  font-size: var(--mantine-font-size-sm);
  overflow-wrap: break-word;
}

/* The brand's own color is too dark to show the focus at night. */
:root :is(a, button, [tabindex='0'], .mantine-focus-auto):focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 1px;
}

:root :is(input, select, textarea).mantine-Input-input:focus-visible {
  outline: 2px solid var(--input-bd);
  outline-offset: -1px;
}

h1:focus {
  outline: none;
}

:root .mantine-Input-wrapper[data-variant='default']:not([data-error]) {
  --input-bd: var(--lineStrong);
  --input-bd-focus: var(--accent);
}

.sign {
  padding: 14px 16px;
  border-radius: 10px;
  background: var(--sign);
  color: var(--on-sign);
  outline: 1.5px solid var(--on-sign);
  outline-offset: -5px;
}

/* A dialog is drawn outside the page that waits behind the sign-in, and must hide with it. */
body:has(.entrance) [data-portal] {
  display: none;
}

.skip-link:not(:focus) {
  position: absolute;
  clip-path: inset(50%);
}

.plate {
  min-width: 0;
  border: 1px solid var(--line);
  border-radius: 10px;
  background: var(--mantine-color-body);
}

/* Side by side while each has room for its text, however large that is. */
.columns {
  display: flex;
  flex-wrap: wrap;
  gap: var(--mantine-spacing-md);

  > * {
    flex: 1 1 24rem;
    min-width: 0;
  }
}

.toned {
  color: var(--tone);
  background: color-mix(in srgb, var(--tone) 11%, var(--mantine-color-body));
}

.status {
  display: inline-flex;
  align-items: center;
  gap: 4px;
  padding: 1px 7px;
  border-radius: 4px;
  font-size: var(--mantine-font-size-xs);
  font-weight: 600;
  white-space: nowrap;
}

.facts {
  display: grid;
  grid-template-columns: fit-content(40%) minmax(0, 1fr);
  gap: 6px 16px;
  margin: 0;

  dt {
    color: var(--muted);
  }
  dd {
    margin: 0;
    white-space: pre-wrap;
  }
}

.rows {
  width: 100%;
  border-collapse: collapse;
  font-variant-numeric: tabular-nums;

  /* It scrolls sideways there anyway, so its text need not be squeezed. */
  @media (width < 48em) {
    min-width: 64em;
  }

  th,
  td {
    padding: 7px 12px;
    text-align: left;
  }
  tbody tr {
    border-top: 1px solid var(--line);
  }
  th {
    color: var(--muted);
    font-size: var(--mantine-font-size-xs);
    white-space: nowrap;
  }
  tr:has(.letter) td {
    vertical-align: top;
  }
  tr:has(.row-link) {
    cursor: pointer;
  }
  tr:has(.row-link):is(:hover, :focus-within) {
    background: var(--mantine-color-brand-light);
  }
}

.marks {
  display: flex;
  flex-wrap: wrap;
  gap: 4px;
}

.two-lines > * {
  display: block;
  max-width: 12rem;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;

  &:last-child {
    color: var(--muted);
    font-size: var(--mantine-font-size-xs);
  }
}

.letter {
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}

.row-link {
  color: var(--accent);
  font-weight: 600;
  text-decoration: none;
  white-space: nowrap;
}

/* The chosen one carries its own color, which is right before an indicator could be measured. */
.mantine-SegmentedControl-indicator {
  display: none;
}

.mantine-SegmentedControl-label {
  border-radius: 6px;
  color: var(--muted);

  &[data-active] {
    background: var(--sign);
    color: var(--on-sign);
  }
}

.sidebar {
  flex: none;
  border-right: 1px solid var(--line);
  background: var(--mantine-color-body);

  @media (min-width: 48em) {
    position: sticky;
    top: 0;
    height: 100vh;
    overflow-y: auto;
  }
}

.file-input {
  display: block;
  width: 100%;
  padding: 16px;
  border: 1px dashed var(--lineStrong);
  border-radius: 6px;

  &::file-selector-button {
    margin-right: 12px;
    padding: 6px 14px;
    border: 1px solid var(--line);
    border-radius: 6px;
    background: var(--mantine-color-default);
    color: inherit;
    font-weight: 600;
    cursor: pointer;
  }
}

[role='status']:empty {
  margin-top: calc(-1 * var(--stack-gap, 0px));
}

/* A dialog's header stays put, and must not cover what has the focus. */
.mantine-Modal-content {
  border: 1px solid var(--line);
  scroll-padding-top: 5rem;
}

@media (prefers-reduced-motion: reduce) {
  *,
  ::before,
  ::after {
    transition: none !important;
  }

  /* A spinner glows in place of turning. */
  :root .mantine-Loader-root::after {
    animation: glow 1s infinite alternate;
  }
}

@keyframes glow {
  to {
    opacity: 0.4;
  }
}
