import type { CSSProperties, ReactNode } from 'react';

const style: CSSProperties = {
  padding: 8,
  background: '#FEF3C7',
  color: '#92400E',
  font: '600 13px system-ui, sans-serif',
  textAlign: 'center',
};

export function MailboxLink({ apiUrl }: { apiUrl: string }): ReactNode {
  return (
    <a href={`${apiUrl}/dev/`} target="_blank" rel="noreferrer" style={style}>
      Sign-in codes and demo logins
    </a>
  );
}
