<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>Test checkout</title>
    <style>
      :root { --page: #fff; --text: #111418; --secondary: #5b6472; --muted: #f3f4f6; --card: #0c1016; }
      @media (prefers-color-scheme: dark) {
        :root { --page: #0c1016; --text: #f3f4f6; --secondary: #a3acb9; --muted: #1b222c; --card: #222a35; }
      }
      body { font: 15px/1.45 Inter, system-ui, sans-serif; color: var(--text); background: var(--page); max-width: 420px; margin: 0 auto; padding: 16px; }
      h1 { font-size: 34px; margin: 0; overflow-wrap: anywhere; }
      p { margin: 0; color: var(--secondary); }
      figure { display: grid; gap: 24px; margin: 20px 0; padding: 20px; border-radius: 16px; background: var(--card); color: #fff; }
      figure i { width: 42px; height: 30px; border-radius: 6px; background: #d9b45b; }
      figure b { font-size: 20px; letter-spacing: 2px; }
      figcaption { display: flex; justify-content: space-between; font-size: 12px; letter-spacing: 1px; color: #a3acb9; }
      form { display: grid; gap: 8px; margin-top: 20px; }
      button { min-height: 48px; border: 0; border-radius: 24px; font: inherit; font-weight: 600; color: inherit; background: var(--muted); cursor: pointer; }
      button[value="succeeded"] { background: #c9301c; color: #fff; }
      button:active { opacity: 0.7; }
    </style>
  </head>
  <body>
    <main>
      <p>Pay Keelway</p>
      <h1>{{ amount }}</h1>
      <figure>
        <i></i>
        <b>•••• •••• •••• {{ card_last_digits }}</b>
        <figcaption><span>TEST CARD</span><span>12/34</span></figcaption>
      </figure>
      <p>This is the development gateway, so no card is charged. Choose what it reports.</p>
      <form method="post" action="{{ url_for('.submit_checkout', provider_ref=provider_ref) }}">
        <button name="status" value="succeeded">Payment succeeded</button>
        <button name="status" value="failed">Payment failed</button>
        <button name="status" value="pending">Payment pending</button>
      </form>
    </main>
  </body>
</html>
