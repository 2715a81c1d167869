<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Development company sign-in</title>
    <style>
      body {
        max-width: 24rem;
        margin: 3rem auto;
        padding: 0 1rem;
        font-family: system-ui, sans-serif;
      }
      form,
      label {
        display: grid;
        gap: 0.75rem;
      }
      input,
      button {
        padding: 0.75rem;
        font: inherit;
      }
    </style>
  </head>
  <body>
    <h1>Company sign-in</h1>
    <p>This development provider signs in any address.</p>
    <form method="post">
      <label>Company email <input name="email" type="email" list="logins" required /></label>
      <datalist id="logins">
        {% for email in emails %}
        <option value="{{ email }}"></option>
        {% endfor %}
      </datalist>
      <button>Continue</button>
    </form>
  </body>
</html>
