import type { ComponentChildren, VNode } from 'preact';

interface CardProps {
  title: string;
  link?: { label: string; path: string };
  children: ComponentChildren;
}

export function Card({ title, link, children }: CardProps): VNode {
  return (
    <section class="card stack" aria-label={title}>
      <div class="card-heading">
        <h2>{title}</h2>
        {link && (
          <a class="button quiet" href={link.path}>
            {link.label}
          </a>
        )}
      </div>
      {children}
    </section>
  );
}
