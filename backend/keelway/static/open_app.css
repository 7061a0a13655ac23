.open-app {
  justify-self: center;
  margin: 16px 0;
  padding: 14px 40px;
  border-radius: 999px;
  background: var(--primary);
  color: #fff;
  font-weight: 600;
  text-decoration: none;
}

.invite-code {
  letter-spacing: 0.12em;
  user-select: all;
}
