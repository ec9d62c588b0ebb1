"""Development tools. The server package never imports them."""
