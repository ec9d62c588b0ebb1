"""Care stages, their live events, and the no-show job."""
