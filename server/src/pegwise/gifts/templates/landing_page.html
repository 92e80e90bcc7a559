<!doctype html>
<html lang="en-IN">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <title>Open your gift · Pegwise</title>
    <style>
      :root {
        color-scheme: light dark;
        --background: #f4f2ec;
        --surface: #ffffff;
        --text-primary: #17201b;
        --text-secondary: #56605a;
        --border: #e0ddd3;
        --border-strong: #7c857f;
        --primary: #14432f;
        --on-primary: #ffffff;
      }
      @media (prefers-color-scheme: dark) {
        :root {
          --background: #101512;
          --surface: #19201c;
          --text-primary: #ecf0ec;
          --text-secondary: #a4afa8;
          --border: #2c3630;
          --border-strong: #6e7a73;
          --primary: #8fd9b0;
          --on-primary: #0b2417;
        }
      }
      * {
        box-sizing: border-box;
        margin: 0;
      }
      body {
        background: var(--background);
        color: var(--text-primary);
        font:
          1.0625rem/1.45 system-ui,
          sans-serif;
      }
      main {
        display: grid;
        gap: 16px;
        max-width: 28rem;
        margin: auto;
        padding: 24px 16px 32px;
      }
      h1 {
        font-size: 1.625rem;
        line-height: 1.2;
        margin-bottom: 8px;
      }
      h2 {
        font-size: 1.1875rem;
      }
      ol {
        display: grid;
        gap: 8px;
        padding-left: 24px;
      }
      li::marker {
        color: var(--primary);
        font-weight: 700;
      }
      footer {
        color: var(--text-secondary);
        font-size: 0.8125rem;
        text-align: center;
      }
      .brand {
        color: var(--primary);
        font-size: 1.375rem;
        font-weight: 800;
      }
      .hero {
        display: flex;
        align-items: center;
        gap: 16px;
        padding: 24px 20px;
        border-radius: 16px;
        background: linear-gradient(135deg, #6e1a37, #3a0d1e);
        color: #ffffff;
      }
      .hero svg {
        flex: 0 0 32%;
      }
      .card {
        display: grid;
        gap: 12px;
        padding: 16px;
        border: 1px solid var(--border);
        border-radius: 12px;
        background: var(--surface);
      }
      .button {
        padding: 13px 16px;
        border: 1px solid var(--border-strong);
        border-radius: 10px;
        color: var(--primary);
        font-weight: 600;
        text-align: center;
        text-decoration: none;
      }
      .button:active {
        opacity: 0.75;
      }
      .primary {
        border-color: var(--primary);
        background: var(--primary);
        color: var(--on-primary);
      }
    </style>
  </head>
  <body>
    <main>
      <p class="brand">Pegwise</p>
      <section class="hero">
        <div>
          <h1>Open your gift</h1>
          <p>Gifts on Pegwise are paid in full. Collect yours at a store.</p>
        </div>
        <svg viewBox="0 0 100 130" aria-hidden="true">
          <path d="M0 50a50 50 0 0 1 100 0v72a8 8 0 0 1-8 8H8a8 8 0 0 1-8-8z" fill="#f8e0e6" />
          <rect x="22" y="68" width="56" height="44" rx="4" fill="#5c142e" />
          <rect x="17" y="55" width="66" height="16" rx="4" fill="#7f2041" />
          <path d="M45 55h10v57H45z" fill="#f5b335" />
          <path
            d="M50 53c-22 0-20-22-8-15 4 3 7 9 8 15 1-6 4-12 8-15 12-7 14 15-8 15z"
            fill="none"
            stroke="#d9950f"
            stroke-width="4.5"
            stroke-linejoin="round"
          />
        </svg>
      </section>
      <a class="button primary" href="{{ app_link }}">Open in Pegwise</a>
      <section class="card">
        <h2>New to Pegwise?</h2>
        <ol>
          <li>Install the Pegwise app.</li>
          <li>Confirm your age, and sign in with the number that got the SMS.</li>
          <li>Open Gifts. Show the code and your photo ID at the store.</li>
        </ol>
        {% if android_install_url %}
        <a class="button" href="{{ android_install_url }}">Get it for Android</a>
        {% endif %} {% if ios_install_url %}
        <a class="button" href="{{ ios_install_url }}">Get it for iPhone</a>
        {% endif %}
      </section>
      <footer>
        For people of legal drinking age. Consumption of alcohol is injurious to health. Be safe.
        Don't drink and drive.
      </footer>
    </main>
  </body>
</html>
