button,
select,
.segments label {
  min-height: 44px;
  box-sizing: border-box;
  border: 0;
  border-radius: 16px;
  font: 14px / 17px Nunito-ExtraBold;
  cursor: pointer;
}

:focus-visible,
.segments label:has(:focus-visible) {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 6px;
  padding: 4px 8px;
  color: var(--primaryText);
  background: var(--primaryTint);
  transition: 100ms;
}

button svg {
  flex: none;
}

button.primary {
  min-height: 52px;
  color: var(--onPrimary);
  background: var(--primary);
  font-size: 16px;
}

button.destructive {
  color: var(--debt);
  background: var(--debtTint);
}

button:hover {
  opacity: 0.88;
}

button:disabled {
  opacity: 0.6;
  cursor: progress;
}

button:active {
  scale: 0.98;
}

.field {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 4px 8px;
}

.field > :first-child {
  width: 98px;
  font-family: Nunito-ExtraBold;
}

.field > :last-child {
  flex: 1 1 200px;
  min-width: 0;
}

select {
  padding: 0 10px;
  border-right: 12px solid transparent;
  color: var(--text);
  background: var(--track);
  text-overflow: ellipsis;
}

.segments {
  display: flex;
  border-radius: 16px;
  background: var(--track);
}

.segments label {
  position: relative;
  display: grid;
  flex: 1;
  place-items: center;
  border: 3px solid var(--track);
  color: var(--secondaryText);
  white-space: nowrap;
}

.segments label:has(:checked) {
  color: var(--text);
  background: var(--card) padding-box;
}

.segments input {
  position: absolute;
  width: 100%;
  height: 100%;
  opacity: 0;
  cursor: inherit;
}
